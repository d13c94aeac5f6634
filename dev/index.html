<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Dasseo</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./preview.css" />
    <script>
      // Plays the native launch screen, which knows the stored theme before the app runs.
      document.documentElement.dataset.theme = JSON.parse(localStorage.phone ?? '{}').themeChoice;
    </script>
  </head>
  <body>
    <main id="phone"></main>
    <div id="panel"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
