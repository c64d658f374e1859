// The dev controls themselves.
import Logins from './Logins';
import Pictures from './Pictures';
import Switches from './Switches';
import { billingSwitches, reminderSwitches, serverSwitches } from './switchRows';
import useDevState from './useDevState';

export default function Panel({ services, onClose }) {
  const [state, refresh] = useDevState(services);
  if (!state) return null;
  const { server } = state;
  const rows = [serverSwitches, billingSwitches, reminderSwitches].flatMap((list) => list(services, state));

  return (
    <aside aria-label="Dev controls">
      <header>
        <h2>Dev controls</h2>
        {onClose && <button onClick={onClose}>Back to the app</button>}
      </header>
      {!server && (
        <p className="notice">The dev server doesn’t answer. Start it with npm run dev, then reload.</p>
      )}
      {server?.answersAreSamples && (
        <p className="notice">
          <b>Prices and listings here are samples.</b> No model looks at your photo until you set VISION_URL.
        </p>
      )}
      {server && <Logins services={services} mail={server.mail} />}
      {server && (
        <Pictures pictures={server.pictures} withVerdicts={server.answersAreSamples} onChange={refresh} />
      )}
      <section>
        <h3>Switches</h3>
        {rows.map((row) => (
          <Switches key={row.heading} {...row} onChange={refresh} />
        ))}
      </section>
    </aside>
  );
}
