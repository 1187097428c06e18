import type { ReactNode } from 'react';
import { FIXTURE_SWITCHES, isSwitchOn, PREVIEW_SWITCHES, setSwitch } from './previewSwitches';
import { SyncPanel } from './SyncPanel';

/** Shows the app at phone size, beside the switches for its stand-ins. */
export function PreviewPage(): ReactNode {
  const frameParameters = new URLSearchParams(location.search);
  frameParameters.set('frameless', '');
  const switches = [
    ...PREVIEW_SWITCHES,
    ...(frameParameters.has('fixture') ? FIXTURE_SWITCHES : []),
  ];
  return (
    <main className="preview">
      <iframe title="Phone" src={`?${frameParameters.toString()}`} />
      <aside>
        <h1>Hockey Stats</h1>
        <p>The phone app in a browser. Its SQLite database stays in this browser.</p>
        <SyncPanel />
        <h2>Simulate</h2>
        {switches.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              role="switch"
              defaultChecked={isSwitchOn(name)}
              onChange={(event) => setSwitch(name, event.target.checked)}
            />
          </label>
        ))}
      </aside>
    </main>
  );
}
