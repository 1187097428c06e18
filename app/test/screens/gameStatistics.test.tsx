import { screen } from '@testing-library/react-native';
import { THEMES } from '../../src/ui/theme';
import { listChartShapes } from '../support/listChartShapes';
import { press, pressRink, renderGame } from '../support/renderApp';

/** Counts the markers of our shots on goal that the phone's chart renderer has drawn. */
function countShotMarkers() {
  return listChartShapes(/^Shot map/).filter(({ fill }) => fill === THEMES.light.colors.primary)
    .length;
}

async function recordShot() {
  await press('Shot on goal');
  await press('17 Lindqvist');
}

describe('statistics', () => {
  test('acceptance 8: four shots on goal and a goal show a shot% of 25.0', async () => {
    await renderGame();
    for (let shotCount = 0; shotCount < 4; shotCount += 1) {
      await recordShot();
      await press('Skip');
    }
    await press('Goal');
    await press('17 Lindqvist');
    await press('Done');

    await press('Live statistics');

    expect(await screen.findByLabelText(/^Lindqvist, Shooting percentage/)).toHaveTextContent(
      '25.0',
    );
  });

  async function renderThreeLocatedShots() {
    await renderGame();
    await recordShot();
    await pressRink(100, 80);
    await recordShot();
    await pressRink(200, 120);
    await press('End period');
    await press('Go to 2nd period');
    await recordShot();
    await pressRink(150, 220);

    await press('Live statistics');
    await press('Game', 'tab');
  }

  test('acceptance 9: three located shots give three markers', async () => {
    await renderThreeLocatedShots();

    expect(countShotMarkers()).toBe(3);
  });

  test('acceptance 9: shots are totalled by period', async () => {
    await renderThreeLocatedShots();

    expect(screen.getByLabelText('Shots on goal: 1st 2, 2nd 1, Total 3')).toBeOnTheScreen();
  });

  test('the period filter draws only the shots of that period', async () => {
    const shot = { actionTypeId: 'shot_on_goal', x: 0.8, y: 0.5 };
    await renderGame({ status: 'finished', getEvents: () => [shot, shot, { ...shot, period: 2 }] });
    await press('Game', 'tab');
    expect(countShotMarkers()).toBe(3);

    await press('2nd', 'radio');

    expect(countShotMarkers()).toBe(1);
  });
});
