@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  color-scheme: only light;
}
body {
  margin: 0;
  background: #eeeeee;
  color: #222222;
  font: 14px sans-serif;
}
/* Shown from the first paint, while the script and the file load. */
body:not(:has(#controls, [role='alert']))::after {
  content: '';
  position: absolute;
  inset: 0;
  width: 28px;
  height: 28px;
  margin: auto;
  border: 3px solid #ff7f50;
  border-top-color: transparent;
  border-radius: 50%;
  animation: turn 1s linear infinite;
}
@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}
#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}
.pdfViewer {
  /* The last lines can scroll clear of the controls. */
  padding-bottom: 64px;
}
#controls {
  position: absolute;
  right: 16px;
  bottom: 16px;
  display: flex;
  align-items: center;
  padding-left: 16px;
  border-radius: 22px;
  background: #ffffff;
  box-shadow: 0 2px 8px rgba(0, 0, 0, 0.22);
}
#controls span {
  margin-right: 8px;
}
#controls button {
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font-size: 24px;
  cursor: pointer;
}
#controls button:active {
  opacity: 0.6;
}
[role='alert'] {
  padding: 48px 24px;
  font-size: 16px;
  text-align: center;
}
