@font-face {
  font-family: Metropolis-Bold;
  src: url('./fonts/Metropolis-Bold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Metropolis-ExtraBold;
  src: url('./fonts/Metropolis-ExtraBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Metropolis-Medium;
  src: url('./fonts/Metropolis-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Medium;
  src: url('./fonts/Poppins-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Regular;
  src: url('./fonts/Poppins-Regular.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('./fonts/Poppins-SemiBold.woff2') format('woff2');
  font-display: swap;
}
