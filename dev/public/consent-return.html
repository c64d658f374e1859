<!doctype html>
<!-- Where eBay consent ends in a browser. It hands its address to the app, as the flipwren:// link does on a phone. -->
<html lang="en">
  <meta charset="utf-8" />
  <title>Back to Flipwren</title>
  <p>You can close this window.</p>
  <script>
    window.opener?.postMessage(location.href, '*');
  </script>
</html>
