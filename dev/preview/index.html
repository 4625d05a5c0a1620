<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mizania preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no scrollbar, no outline around an input, and no synthetic bold. */
      * {
        scrollbar-width: none;
        font-synthesis: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <script type="module" src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
