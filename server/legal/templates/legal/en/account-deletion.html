{% extends "legal/base.html" %}

{% block content %}
  <p>You can delete your Ausculta account at any time. It cannot be undone.</p>
  <h2>In the app</h2>
  <ol>
    <li>On Home, open <strong>Settings</strong>.</li>
    <li>Tap <strong>Delete account</strong>.</li>
    <li>Confirm with <strong>Delete my account</strong>.</li>
  </ol>
  <h2>Without the app</h2>
  <p>Write to the address below from your account’s e-mail address, and ask us to delete it.</p>
  <h2>What is erased</h2>
  <p>Your profile, case attempts, Flash and MCQ answers, bookmarks, notes and our record of your subscription leave our database at once. Backups keep them until they are overwritten. Crash reports were never linked to your account.</p>
  <h2>Your subscription continues</h2>
  <p>The store keeps billing you until you cancel in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or in <a href="https://play.google.com/store/account/subscriptions">Google Play</a>. If you come back with a new account, <strong>Restore</strong> returns an active subscription.</p>
{% endblock %}
