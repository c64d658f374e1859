// A labelled row of buttons. One that leaves no state to show flashes when its work is done.
const DONE_FLASH = [{ backgroundColor: '#BBF7D0' }, {}];

export default function Switches({ heading, note, switches, onChange }) {
  async function run({ on, press }, button) {
    await press();
    if (on === undefined) button.animate(DONE_FLASH, 900);
    onChange?.();
  }

  return (
    <div className="row" role="group" aria-label={heading}>
      <span>
        {heading}
        {note && <small>{note}</small>}
      </span>
      <div>
        {switches.map((entry) => (
          <button
            key={entry.id ?? entry.label}
            aria-pressed={entry.on}
            onClick={(event) => run(entry, event.currentTarget)}
          >
            {entry.label}
          </button>
        ))}
      </div>
    </div>
  );
}
