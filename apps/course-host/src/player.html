<!doctype html>
<html data-app-origin="%APP_ORIGIN%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title></title>
    <style>
      html,
      body,
      iframe {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        border: 0;
        background: white;
      }
    </style>
  </head>
  <body>
    <script src="main.ts"></script>
  </body>
</html>
