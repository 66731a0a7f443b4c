<!doctype html>
<title>Returning to Dryfit</title>
<script>
  parent.postMessage(`dryfit://cad-link${location.search}`, '*');
</script>
