/* The page around the app: the phone's frame and the dev controls. */
#dev-controls {
  inset: 0 0 auto auto;
  margin: 0;
  padding: 0;
  border: 0;
  overflow: visible;
  background: none;
  color: #111827;
  font:
    13px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
#dev-controls * {
  box-sizing: border-box;
  margin: 0;
}
#dev-controls aside {
  position: fixed;
  inset: 0;
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
  background: #e9ecf4;
}
#dev-controls header,
#dev-controls .login {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#dev-controls h2 {
  font-size: 18px;
}
#dev-controls h3 {
  font-size: 14px;
}
#dev-controls small {
  display: block;
  color: #4b5563;
  font-size: 12px;
}
#dev-controls code {
  font-size: 12px;
  user-select: all;
  white-space: nowrap;
}
#dev-controls .code {
  color: #2f4b9a;
  font-size: 18px;
  font-weight: 700;
}
#dev-controls section,
#dev-controls .notice {
  padding: 12px;
  border: 1px solid #dde1ea;
  border-radius: 12px;
  background: #fff;
  overflow-wrap: anywhere;
}
#dev-controls section {
  display: grid;
  gap: 8px;
}
#dev-controls .notice {
  border-color: #fde68a;
  background: #fffbeb;
  color: #92400e;
}
#dev-controls button {
  min-height: 28px;
  padding: 3px 10px;
  border: 1px solid #c4c9d2;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#dev-controls button:hover {
  border-color: #2f4b9a;
}
#dev-controls button:active {
  opacity: 0.65;
}
#dev-controls button[aria-pressed='true'] {
  border-color: #2f4b9a;
  background: #2f4b9a;
  color: #fff;
}
#dev-controls .login button {
  flex: 0 0 108px;
}
#dev-controls .row {
  display: grid;
  grid-template-columns: 88px 1fr;
  align-items: baseline;
  gap: 8px;
}
#dev-controls .row div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
#dev-controls .pictures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(68px, 1fr));
  gap: 5px;
}
#dev-controls .pictures button {
  padding: 0 0 2px;
  overflow: hidden;
  font-size: 11px;
}
#dev-controls img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 2px;
  object-fit: cover;
}

/* Narrower than the app's 16-point margin, so it covers nothing. */
#dev-controls .handle {
  position: fixed;
  top: 30%;
  right: 0;
  width: 12px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #fde68a;
}
#dev-controls .handle::after {
  content: 'DEV';
  display: block;
  margin: auto;
  font-size: 9px;
  font-weight: 700;
  line-height: 12px;
  writing-mode: vertical-rl;
}

@media (min-width: 820px) {
  html {
    --phone: 390px;
    --panel: min(510px, 100vw - var(--phone) - 32px);
    --margin: calc((100vw - var(--phone) - var(--panel)) / 2);
    overflow: hidden;
    background: #e9ecf4;
  }
  /* Containment makes the body the frame of fixed elements too, which keeps React Native's Modals inside it. */
  html body {
    contain: strict;
    width: var(--phone);
    height: min(844px, 100vh - 32px);
    margin: 16px 0 0 var(--margin);
    border-radius: 26px;
    background: #fafafa;
    box-shadow:
      0 0 0 1px #d3d8e4,
      0 8px 30px #11182722;
  }
  #dev-controls aside {
    left: calc(var(--margin) + var(--phone) + 12px);
    width: var(--panel);
    background: none;
  }
}
