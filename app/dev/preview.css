@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws its scroll indicators over the content and does not hint fonts. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}
input:not([type='checkbox']) {
  outline: none;
}

/* Yoga's defaults for icons and text, which react-native-web applies only to views. */
:where(svg, [dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.preview {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #d9e0ea;
  color: #0f1d33;
  font:
    15px/1.45 Inter-Regular,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, calc(100vh - 48px));
  border: 8px solid #182234;
  border-radius: 32px;
  background: #182234;
  box-shadow: 0 24px 60px rgb(15 29 51 / 25%);
}
.preview aside {
  width: 280px;
}
.preview h1 {
  margin: 0;
  font:
    40px BarlowCondensed-SemiBold,
    sans-serif;
}
.preview h2 {
  margin: 24px 0 8px;
  font:
    12px Inter-SemiBold,
    sans-serif;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.preview p {
  margin: 4px 0;
  color: #44536a;
}
.preview a {
  color: #1047ad;
  font-family: Inter-SemiBold, sans-serif;
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
  cursor: pointer;
}
.preview input {
  width: 18px;
  height: 18px;
  accent-color: #1559d6;
}
