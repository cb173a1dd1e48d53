/* Roboto is Android's system font; a desktop may not have it. */
@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font-family: -apple-system, Roboto, sans-serif;
  color: light-dark(#15163a, #ecedf8);
  background: light-dark(#f2f3f8, #090a1a);
}

#root {
  display: flex;
}

.dev-button {
  min-height: 40px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 500;
  color: inherit;
  background: light-dark(#e6e7f1, #252847);
  cursor: pointer;
}

.dev-button.primary {
  color: light-dark(#fff, #0a0b5c);
  background: light-dark(#0a0b5c, #c7ff70);
}
