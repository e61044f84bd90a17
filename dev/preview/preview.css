@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --font: 'Inter Variable', sans-serif;
  color-scheme: light dark;
  color: light-dark(#1d283a, #e7ebef);
  background: light-dark(#dbe1ec, #080a10);
  font-family: var(--font);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

.preview {
  display: flex;
  height: 100%;
}

.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

#app {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

/* Stands in for the phone's system font. Icons set their font inline, which takes precedence. */
#app :is([dir], input, textarea, select) {
  font-family: var(--font);
}

#app :is([dir='auto'], input, textarea):not([style*='Ionicons']) {
  zoom: var(--text-size);
}

/* A phone draws no focus outline or scrollbar track. */
#app :is(input, textarea) {
  outline: none;
}

#app * {
  scrollbar-width: none;
}

/* A browser scrolls a clipping view to reveal a focused input, as in a sheet that is opening. */
#app [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* The delay hides the notice during a normal start. */
.tab-notice {
  margin: 40vh 24px 0;
  text-align: center;
  animation: appear 0s 1s backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

@media (min-width: 800px) {
  .preview {
    box-sizing: border-box;
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 12px;
  }

  .phone {
    box-sizing: border-box;
    flex: none;
    width: calc(var(--screen-width) + 20px);
    height: min(864px, 100%);
    padding: 10px;
    border-radius: 34px;
    background: light-dark(#11141d, #2f3541);
    box-shadow: 0 24px 60px rgb(17 20 29 / 25%);
  }

  #app {
    border-radius: 24px;
  }
}
