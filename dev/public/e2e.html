<!doctype html>
<!-- The dev entry in production mode, for Playwright: it renders faster, and has no hot reload or error overlay. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Conferra</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        display: block;
      }
      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }
      /* react-native-web names this family for the system font. Inter, if installed, resembles a phone's. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 400;
        src: local('Inter Regular'), local('Inter-Regular'), local('Inter');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 500;
        src: local('Inter-Medium');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 600;
        src: local('Inter-SemiBold');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 700;
        src: local('Inter-Bold');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 800;
        src: local('Inter-ExtraBold');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
