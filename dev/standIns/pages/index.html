<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Porchline: customer’s phone and mailbox</title>
  <style>
    body {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
      gap: 16px;
      margin: 16px;
      background: #e4e1ee;
    }
    iframe {
      width: 100%;
      height: calc(100vh - 32px);
      border: 0;
      border-radius: 22px;
      background: white;
    }
  </style>
  <iframe title="Mailbox" src="/mail/page/"></iframe>
  <iframe title="Customer’s texts" src="/carrier/page/"></iframe>
  <iframe title="Customer’s calls" src="/voice/page/" allow="microphone; autoplay"></iframe>
  <iframe title="Pushes" src="/push/page/"></iframe>
</html>
