<!doctype html>
<!-- End-to-end tests open this page to unload the app without leaving its origin. -->
<title>Blank</title>
