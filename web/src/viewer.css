/* The page defines a custom property for each role in core's palette. */

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  color-scheme: light dark;
  background: var(--canvas);
  color: var(--text);
  font:
    100%/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body > * {
  padding: 24px max(16px, 50% - 20rem);
}

header {
  background: var(--band);
  color: var(--onBand);
}

header p {
  color: var(--onBandMuted);
}

main {
  display: grid;
  gap: 24px;
}

footer {
  padding-top: 0;
  text-align: center;
}

h1,
strong {
  font-size: 1.5rem;
  line-height: 1.3;
  outline: 0;
}

h2,
.label {
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

h2,
small,
.notice p {
  color: var(--textMuted);
}

h3,
.notice h1 {
  font-size: 1.125rem;
  line-height: 1.35;
}

h4 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 16px 0 2px;
  font-size: 0.875rem;
}

h4:first-of-type {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

h4 + p {
  padding-left: 26px;
}

p {
  white-space: pre-line;
}

small {
  display: block;
  font-size: 0.8125rem;
}

svg {
  flex: none;
  width: 18px;
  height: 1.5em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

summary {
  margin-bottom: -4px;
  padding: 10px 4px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

button {
  margin-top: 8px;
  padding: 12px 24px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--onAccent);
  font: inherit;
  font-weight: 600;
}

button:active {
  opacity: 0.8;
}

.card {
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 1px 3px #0002;
}

.card + .card {
  margin-top: 12px;
}

.strengths,
.step svg {
  color: var(--strengths);
}

.growthAreas {
  color: var(--growthAreas);
}

.nextSteps,
.current svg {
  color: var(--nextSteps);
}

.closing {
  color: var(--closing);
}

.step,
.themes {
  display: flex;
  gap: 8px;
}

.step + .step,
.themes {
  margin-top: 8px;
}

.current p {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.35;
}

.themes {
  flex-wrap: wrap;
}

.themes li {
  display: block;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--soft);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 24px;
  text-align: center;
}

.notice svg {
  width: 56px;
  height: 56px;
  padding: 14px;
  border-radius: 50%;
  background: var(--soft);
  color: var(--accent);
}

@media print {
  html:root {
    --canvas: #fff;
    --band: #fff;
    --onBand: var(--accent);
    --onBandMuted: var(--textMuted);
    font-size: 11pt;
  }

  body > * {
    padding: 8px 0;
  }

  .card,
  .themes li {
    border: 1px solid var(--outline);
    box-shadow: none;
    break-inside: avoid;
  }

  h2 {
    break-after: avoid;
  }

  ::details-content {
    content-visibility: visible;
  }

  .screen-only {
    display: none;
  }
}
