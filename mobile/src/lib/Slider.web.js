// The browser's own slider, since the community one cannot be worked by keyboard.
const THUMB = `appearance: none; box-sizing: border-box; width: 30px; height: 30px; border-radius: 50%;
  background: #fff; border: 8px solid currentColor; box-shadow: 0 2px 6px rgb(0 0 0 / 0.25);`;

const SHEET = `
  .slider { appearance: none; width: 100%; height: 44px; margin: 0; border-radius: 22px; cursor: pointer; }
  .slider::-webkit-slider-thumb { ${THUMB} }
  .slider::-moz-range-thumb { ${THUMB} }`;

/** A slider over whole numbers. `valueText` is what a screen reader says for the value. */
export function Slider({ label, value, valueText, min, max, color, trackColor, onChange }) {
  const filled = `${((value - min) / (max - min)) * 100}%`;
  const report = (event) => onChange(event.target.valueAsNumber);
  return (
    <>
      <style href="slider" precedence="default">
        {SHEET}
      </style>
      <input
        type="range"
        className="slider"
        aria-label={label}
        aria-valuetext={valueText}
        min={min}
        max={max}
        value={value}
        onChange={report}
        // A tap on the thumb chooses the value where it rests, though nothing moves.
        onPointerUp={report}
        style={{
          color,
          backgroundColor: 'transparent',
          backgroundImage: `linear-gradient(to right, ${color} ${filled}, ${trackColor} ${filled})`,
          backgroundPosition: 'center',
          backgroundRepeat: 'no-repeat',
          backgroundSize: 'calc(100% - 30px) 6px',
        }}
      />
    </>
  );
}
