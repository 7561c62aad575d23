@font-face {
  font-family: Metropolis;
  font-weight: 400 500;
  src: url('../../../web/fonts/Metropolis-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Metropolis;
  font-weight: 600 700;
  src: url('../../../web/fonts/Metropolis-Bold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Metropolis;
  font-weight: 800;
  src: url('../../../web/fonts/Metropolis-ExtraBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('../../../web/fonts/Poppins-Regular.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins;
  font-weight: 500;
  src: url('../../../web/fonts/Poppins-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins;
  font-weight: 600 800;
  src: url('../../../web/fonts/Poppins-SemiBold.woff2') format('woff2');
  font-display: swap;
}

body {
  background-color: var(--padak-page);
  overflow-wrap: break-word;
}

.lucide {
  flex-shrink: 0;
}

/* Amber, Mantine's default for the focus ring, is under 3:1 on white. */
.mantine-focus-auto:focus-visible,
input:focus-visible + label {
  outline-color: var(--padak-focus-ring);
}
