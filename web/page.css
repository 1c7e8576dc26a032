html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Screens scroll inside their own ScrollView, as on the phone. */
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #140b33;
}
