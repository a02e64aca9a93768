<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ladder safety</title>
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="course.js"></script>
  </head>
  <body>
    <progress aria-label="Progress through the course" value="0"></progress>
    <main aria-live="polite"></main>
  </body>
</html>
