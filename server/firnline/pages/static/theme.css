/* The color tokens of the app. */
:root {
  --surface: #ffffff;
  --surface-variant: #e9f0f5;
  --background: #f3f6f9;
  --outline: #d6dfe7;
  --input-outline: #7a8896;
  --text-primary: #12202e;
  --text-secondary: #4c5d6e;
  --primary: #16283a;
  --secondary: #0a6680;
  --secondary-container: #dceff5;
  --warning: #8a4b00;
  --warning-container: #fff1d6;
  --error: #b42318;
  --header-gradient: linear-gradient(#0e1c2b, #1f3e5c 42%, #e8956b 76%);
  --header-text: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #15212d;
    --surface-variant: #1e2d3c;
    --background: #0c141c;
    --outline: #2a3b4c;
    --text-primary: #e8eff5;
    --text-secondary: #9fb0c0;
    --primary: #e8eff5;
    --secondary: #7ccbe3;
    --secondary-container: #17404f;
    --warning: #ffc266;
    --warning-container: #3d2a08;
    --error: #ff8a80;
  }
}
