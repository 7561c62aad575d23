html,
body,
#root {
  height: 100%;
}

/* Screens scroll inside their own ScrollView. */
body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background-color: #fff9c4;
}

#root {
  display: flex;
}

/* Splash screen, visible until the first render. */
#root:empty {
  background: url('/favicon.svg') center / 104px no-repeat;
}

@media (prefers-color-scheme: dark) {
  body {
    background-color: #121212;
  }
}
