import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/App';
import { recordGameEvent } from '../../src/data/gameEvents';
import { savePlayer } from '../../src/data/players';
import { fillField, pauseStorage, press, renderApp } from '../support/renderApp';
import { seedGame } from '../support/seed';
import { createInvitation, createSharedTeam } from '../support/sharedTeam';

function reconnectDevice(device) {
  device.state.isOffline = false;
  return act(async () => {
    device.state.reconnectListeners.forEach((listener) => listener());
    await new Promise((resolve) => setTimeout(resolve, 100));
  });
}

describe('a shared team', () => {
  test('accepting an invitation on Home downloads the team', async () => {
    await renderApp((await createInvitation()).member);

    await press('Accept');

    expect(await screen.findByRole('button', { name: 'Resume game' })).toBeOnTheScreen();
  });

  test('an unknown username is refused beside the invitation field', async () => {
    await renderApp((await createInvitation()).owner);
    await press('Synced');
    await press('Ice Wolves, You own this team');

    await fillField('Username', 'nobody');
    await press('Invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Nobody has that username/);
  });

  async function renderRemovedMember() {
    const { owner, member, team } = await createSharedTeam();
    await owner.syncApi.removeMember({ ...team, userId: member.userId });
    await renderApp(member);
    await screen.findByText('You no longer have access to this team');
  }

  test('a removed member cannot start a game', async () => {
    await renderRemovedMember();

    expect(screen.queryByRole('button', { name: 'New game, Ice Wolves' })).toBeNull();
  });

  test('a removed member can edit again after keeping an own copy', async () => {
    await renderRemovedMember();

    await press('Keep as my own copy');

    expect(await screen.findByRole('button', { name: 'New game, Ice Wolves' })).toBeOnTheScreen();
  });

  test('a number that two players wear is flagged', async () => {
    const { owner, member, team } = await createSharedTeam();
    await savePlayer(member.database, {
      teamId: team.teamId,
      id: member.database.generateId(),
      firstName: '',
      lastName: 'Rossi',
      number: 9,
      position: 'F',
      active: true,
    });
    await member.client.sync();

    await renderApp(owner);

    expect(await screen.findByText('More than one player wears number 9.')).toBeOnTheScreen();
  });

  async function openDuplicateGoal() {
    const { owner, member, team, gameKey } = await createSharedTeam();
    for (const { database, client } of [member, owner]) {
      await recordGameEvent(database, gameKey, {
        actionTypeId: 'goal',
        period: 1,
        clockSeconds: 60,
        playerId: team.playerIds[17],
      });
      await client.sync();
    }
    await renderApp(owner);
    await press('Resume game');
    await press('Same goal twice?');
    return owner;
  }

  test('Keep one removes the second entry of a goal', async () => {
    await openDuplicateGoal();

    await press('Keep one');

    expect(screen.getAllByText('Goal · 17 Lindqvist')).toHaveLength(1);
  });

  test('Keep both is ignored while Keep one is being saved', async () => {
    const { state } = await openDuplicateGoal();
    const resumeStorage = pauseStorage(state);

    await press('Keep one');
    await press('Keep both');
    await resumeStorage();

    expect(screen.getAllByText('Goal · 17 Lindqvist')).toHaveLength(1);
  });

  test('an idle poll renders nothing while Live entry is open', async () => {
    const { owner } = await createSharedTeam();
    const handleRender = jest.fn();
    render(
      <Profiler id="app" onRender={handleRender}>
        <App services={owner.services} />
      </Profiler>,
    );
    await press('Resume game');
    await screen.findByRole('button', { name: 'Goal' });
    await reconnectDevice(owner);
    handleRender.mockClear();

    owner.state.now += 120_000;
    await reconnectDevice(owner);

    expect(handleRender).not.toHaveBeenCalled();
  });
});

describe('a read-only team', () => {
  const EDITING_NAMES = /^(Add |Edit |Import |New game|Actions|Game details|Reopen)/;

  test.each([
    ['Players', [], 'Forwards'],
    ['a player', [['9 Anna Novak']], 'Game log'],
    ['Team settings', [['Team settings']], 'Export backup'],
    ['Seasons', [['Seasons', 'tab']], 'Latest games'],
    ['a season', [['Seasons', 'tab'], [/^2026\/27/]], 'Season statistics'],
    ['a tournament', [['Seasons', 'tab'], [/^2026\/27/], [/^League/]], 'Tournament statistics'],
    [
      'a game',
      [['Seasons', 'tab'], [/^vs River/], ['Score sheet', 'tab'], ['More']],
      'Share report',
    ],
  ])('offers no editing on %s', async (_screenName, presses, expectedText) => {
    const { owner, member, team } = await createSharedTeam();
    await seedGame(member.database, team, {
      status: 'finished',
      game: { startsAt: member.state.now - 1000 },
    });
    await owner.syncApi.removeMember({ ...team, userId: member.userId });
    await member.client.sync();
    await renderApp(member);
    await press('Ice Wolves');

    for (const [name, role] of presses) await press(name, role);
    await screen.findByText(expectedText);

    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: EDITING_NAMES })).toHaveLength(0),
    );
  });
});
