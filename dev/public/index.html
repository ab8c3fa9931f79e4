<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Team Maker</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: #121214;
      }
      #root {
        display: flex;
      }
      /* Covered screens keep their layout, as on a phone. Without one, a list measures every row as 0 and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script>
      // On a phone, lifting a chip takes the touch away from the list. A browser would scroll and cancel the drag.
      function preventScrollDuringDrag(event) {
        if (document.querySelector('[data-testid="lifted-chip"]')) event.preventDefault();
      }
      const options = { passive: false };
      addEventListener(
        'touchstart',
        ({ target }) => target.addEventListener('touchmove', preventScrollDuringDrag, options),
        options,
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
