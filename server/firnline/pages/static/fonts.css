@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}
