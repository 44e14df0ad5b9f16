@font-face {
  font-family: Poppins-Regular;
  font-display: swap;
  src: url('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  font-display: swap;
  src: url('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  font-display: swap;
  src: url('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  font-weight: bold;
  font-display: swap;
  src: url('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

html {
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* Text fields draw their own focus border. */
input:focus,
textarea:focus {
  outline: none;
}
