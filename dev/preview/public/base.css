@font-face {
  font-family: Inter-Regular;
  src: url(/fonts/inter/400Regular/Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/fonts/inter/600SemiBold/Inter_600SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/fonts/inter/700Bold/Inter_700Bold.ttf);
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url(/fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf);
}
@font-face {
  font-family: Ionicons;
  src: url(/fonts/ionicons/Ionicons.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/material/MaterialDesignIcons.ttf);
}

/* Colours of the dev panel and the system overlays. The app has its own theme. */
:root {
  --page: light-dark(#e3e9eb, #050b0d);
  --surface: light-dark(#ffffff, #17282e);
  --muted: light-dark(#eef2f3, #0e1b1f);
  --border: light-dark(#dbe2e5, #2a4047);
  --text: light-dark(#14232a, #ecf3f4);
  --text-secondary: light-dark(#566670, #9db1b7);
  --primary: light-dark(#0e5a66, #cdf34b);
  --on-primary: light-dark(#ffffff, #0b2f36);
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font:
    13px/18px Inter-Regular,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The app draws its own focus state on text fields. */
input,
textarea {
  outline: none;
}

.glyph {
  font: 18px/1 Ionicons;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
