.desk,
.notice {
  padding: 16px;
  color: #333333;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

.desk {
  display: flex;
  flex: 1;
  gap: 4vw;
  align-items: center;
  justify-content: center;
  background: #e9e9e9;
}

.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #111111;
  border-radius: 46px;
  background: #ffffff;
}

.controls {
  width: 360px;
  max-height: 100%;
  overflow-y: auto;
}

.controls h1 {
  margin: 0;
  font-size: 20px;
}

.controls ol {
  margin: 4px 0 0;
  padding-left: 20px;
}

.controls code {
  padding: 1px 4px;
  border-radius: 4px;
  background: #ffffff;
  white-space: nowrap;
  user-select: all;
}

.controls fieldset {
  display: grid;
  gap: 6px;
  margin: 14px 0 0;
  padding: 4px 0 0;
  border: 0;
}

.controls legend {
  padding: 0;
  font-weight: 700;
}

.controls .choice {
  display: grid;
  grid-template-columns: 2fr 3fr;
  align-items: center;
}

.controls select,
.controls button {
  width: 100%;
  padding: 6px 8px;
  border: 1px solid #c4c4c4;
  border-radius: 8px;
  background: #ffffff;
  font: inherit;
  cursor: pointer;
}

.controls .alert {
  padding: 12px;
  border-color: #ff8c00;
  background: #fff8e7;
  text-align: left;
}

.system-alert {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #f2f2f2;
  font:
    13px/1.4 system-ui,
    sans-serif;
  text-align: center;
  outline: none;
}

.system-alert::backdrop {
  background: #00000066;
}

.system-alert h2 {
  margin: 18px 16px 4px;
  font-size: 17px;
}

.system-alert p {
  margin: 0 16px 18px;
}

.system-alert button {
  width: 50%;
  min-height: 44px;
  border: 0;
  border-top: 1px solid #c4c4c4;
  background: none;
  color: #0060cc;
  font-size: 16px;
  vertical-align: top;
  cursor: pointer;
}

.system-alert .wide {
  width: 100%;
}

.system-alert .destructive {
  color: #c0392b;
}

/* react-native-web ignores thumbColor while a switch is on, and paints the thumb teal. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* Closes the hairline gaps between the map's tiles. */
.pigeon-tiles img {
  scale: 1.005;
}

/* A phone keeps Korean words whole, selects no text on a double tap, drags no pictures away and
   draws no ring around a field. */
body {
  word-break: keep-all;
  user-select: none;
}

img {
  -webkit-user-drag: none;
}

input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A phone breaks a word that is too long for its row, where a browser would widen the row. */
div[dir='auto'] {
  min-width: 0;
}
