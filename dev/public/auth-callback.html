<!doctype html>
<title>Firnline</title>
<script>
  // A static page, because a second instance of the app could not open the database.
  new BroadcastChannel('auth-callback').postMessage(location.href);
  window.close();
</script>
<p>You can close this page and return to Firnline.</p>
