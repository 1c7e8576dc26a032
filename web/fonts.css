@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'SpaceGrotesk-Medium';
  src: url('../assets/fonts/SpaceGrotesk-Medium.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('../assets/fonts/SpaceGrotesk-SemiBold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../assets/fonts/SpaceGrotesk-Bold.ttf') format('truetype');
  font-display: swap;
}
