import { screen } from '@testing-library/react-native';
import { listSentReports } from '../../src/data/sentReports';
import { createTestDevice } from '../support/createTestDevice';
import { fillField, press, pressDrawerItem, renderApp } from '../support/renderApp';
import { seedGame, seedTeam } from '../support/seed';

const SUBJECT = 'Single statistics · Ice Wolves 1–0 River Hawks · 9 Jan 2027';

/** Renders Home after a 1–0 win, in which 17 Lindqvist scores with one of two shots. */
async function renderHome(reportState = {}) {
  const device = await createTestDevice();
  Object.assign(device.reportState, reportState);
  const team = await seedTeam(device.database);
  const { playerIds } = team;
  await seedGame(device.database, team, {
    status: 'finished',
    events: [
      { actionTypeId: 'goal', playerId: playerIds[17], x: 0.88, y: 0.5 },
      { actionTypeId: 'save', playerId: playerIds[30], period: 2 },
      { actionTypeId: 'shot_on_goal', playerId: playerIds[17], period: 3 },
    ],
  });
  await renderApp(device);
  return device;
}

async function emailGame(reportState) {
  const device = await renderHome(reportState);
  await press(/^Last: /);
  await press('Email');
  return device;
}

async function openSentReport() {
  await press('Back');
  await pressDrawerItem('Sent reports');
  await press(/Single statistics/);
}

describe('email', () => {
  test('acceptance 11: the German score sheet opens in the composer and is in the sent list', async () => {
    const { reportState } = await renderHome();
    await pressDrawerItem('Settings');
    await press(/^Report language/);
    await press('Deutsch', 'radio');
    await press('Back');
    await press(/^Last: /);
    await press('Spielbericht', 'tab');

    await press('Email');
    await press('Back');
    await pressDrawerItem('Sent reports');

    expect(reportState.composedMails[0].bodyHtml).toMatch(
      />1\. Drittel · 1–0<.*>Zeit<.*>Aktion<.*>Tor · 17 Lindqvist</s,
    );
    expect(
      await screen.findByRole('button', {
        name: /^Ice Wolves 1–0 River Hawks, Spielbericht · 9\. Jan\. 2027/,
      }),
    ).toBeOnTheScreen();
  });

  test('the text summary has the score and the highlights', async () => {
    const { reportState } = await emailGame();

    expect(reportState.composedMails[0].bodyText.split('\n')).toEqual([
      'Single statistics',
      'League · 9 Jan 2027 · Home',
      '',
      'Ice Wolves 1–0 River Hawks',
      'Final · 1–0 · 0–0 · 0–0',
      '',
      'Highlights',
      'Points: 17 Lindqvist (1)',
      'Goals: 17 Lindqvist (1)',
      'Shots on goal: 17 Lindqvist (2)',
      'Saves: 30 Berg (1)',
      '',
      'The full report is in the attached PDF.',
    ]);
  });

  test('the report language defaults to that of the device', async () => {
    const { reportState } = await emailGame({ deviceLanguages: ['nn'] });

    expect(reportState.composedMails[0].subject).toMatch(/^Spillerstatistikk/);
  });

  test.each([
    ['Season statistics · Ice Wolves · 2026/27', []],
    [
      'Tournament statistics · Ice Wolves · 2026/27 · League',
      [[/All tournaments/], ['League', 'radio']],
    ],
    [
      'Player report · Elin Lindqvist · Ice Wolves · 2026/27 · League',
      [[/All tournaments/], ['League', 'radio'], ['17 Lindqvist, player page']],
    ],
  ])('the open statistics are emailed as "%s"', async (subject, presses) => {
    const { reportState } = await renderHome();
    await press('Ice Wolves');
    await press('Statistics', 'tab');
    for (const [name, role] of presses) await press(name, role);

    await press('Email');

    expect(reportState.composedMails).toMatchObject([{ subject }]);
  });

  test('without a mail account, the share sheet gets the PDF', async () => {
    const { importState } = await emailGame({ hasMailAccount: false });

    expect(importState.sharedFiles).toMatchObject([
      {
        subject: SUBJECT,
        mimeType: 'application/pdf',
        fileName: 'Single-statistics-Ice-Wolves-1-0-River-Hawks-9-Jan-2027.pdf',
      },
    ]);
  });

  test.each([
    ['writePdf', /^The PDF could not be created/],
    ['composeMail', /^Your mail app could not take the report/],
  ])('a failure of %s is explained', async (failingService, message) => {
    await emailGame({ failingService });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each(['writePdf', 'composeMail'])(
    'a failure of %s keeps the report',
    async (failingService) => {
      const { database } = await emailGame({ failingService });

      expect(await listSentReports(database)).toMatchObject([{ subject: SUBJECT }]);
    },
  );

  test('the composer stays closed when the report cannot be saved', async () => {
    const { state, reportState } = await renderHome();
    await press(/^Last: /);
    state.isStorageFull = true;

    await press('Email');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(reportState.composedMails).toEqual([]);
  });
});

describe('share', () => {
  test('the CSV has the figures of the screen', async () => {
    const { importState } = await renderHome({ deviceLanguages: ['de'] });
    await press('Ice Wolves');
    await press('Statistics', 'tab');
    const screenValues = screen
      .getAllByLabelText(/^Lindqvist, /)
      .map((cell) => cell.props.children);

    await press('Share report');
    await press(/^CSV/);

    expect(screenValues.join(' ')).toMatch(/^1 1 0 1 0 0 2 50,0 0 0 1 – /);
    expect(importState.sharedFiles[0].text).toContain(
      `17;Elin Lindqvist;${screenValues.join(';').replace('–', '')}\r\n`,
    );
  });

  test('the PDF of the Game tab has the shot map', async () => {
    const { importState } = await renderHome();
    await press(/^Last: /);
    await press('Game', 'tab');

    await press('More');
    await press(/^Share report/);
    await press(/^PDF/);

    expect(importState.sharedFiles[0].text).toContain(
      '<svg role="img" aria-label="Shot map with 1 shot"',
    );
  });
});

describe('sent reports', () => {
  test('a report opens as it was sent after its game is edited', async () => {
    const { reportState } = await emailGame();
    await press('More');
    await press(/^Game details/);
    await fillField('Opponent', 'Polar Foxes');
    await press(/^Save/);
    await screen.findByText('Polar Foxes');

    await openSentReport();

    const { srcDoc } = (await screen.findByLabelText(SUBJECT)).props;
    expect(srcDoc).toContain(reportState.composedMails[0].bodyHtml.replace('<!DOCTYPE html>', ''));
    expect(srcDoc).not.toContain('Polar Foxes');
  });

  test('sending again gives the same body and PDF', async () => {
    const { reportState } = await emailGame();
    await openSentReport();

    await press('Send again');

    expect(reportState.composedMails).toHaveLength(2);
    expect(reportState.composedMails[1]).toEqual(reportState.composedMails[0]);
  });

  test('deleting the only report leaves the empty list', async () => {
    await emailGame();
    await openSentReport();

    await press('Delete report');
    await press('Delete report');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });
});
