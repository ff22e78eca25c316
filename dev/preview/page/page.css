@font-face {
  font-family: Manrope-Medium;
  src: url('../../../mobile/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../../../mobile/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../../mobile/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #e7eaf0;
  -webkit-font-smoothing: antialiased;
}

#phone {
  display: flex;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: hidden;
  isolation: isolate;
  background: #f6f7fb;
}

#phone * {
  scrollbar-width: none;
}

#phone input {
  outline: none;
}

#panel {
  display: contents;
}

.payment {
  flex: 1;
  width: 100%;
  border: 0;
}

@media (min-width: 760px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #15171d,
      0 24px 56px #1f293759;
  }
}

/* A covered screen keeps its size, as on a phone, or its list would lose its place. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
