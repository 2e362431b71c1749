{% extends "legal/base.html" %}

{% block content %}
  <p>Ausculta trains clinical reasoning, for health students and professionals. Using it means accepting these terms.</p>
  <h2>For training only</h2>
  <p>The patients are fictional. Ausculta is not a medical device and gives no medical advice. <strong>Never use it to make a decision about a real patient.</strong></p>
  <p>An AI model wrote the library, and it may contain errors. An item without a review date has not been checked by a clinician. Follow your current local guidelines, and tell us about mistakes with <strong>Report an error</strong>.</p>
  <h2>Your account</h2>
  <p>Your account is personal, and your notes stay yours. Do not enter anything that identifies a real patient. The library is for your own study: do not republish or resell it. We may suspend an account that breaks these terms.</p>
  <h2>Premium</h2>
  <ul>
    <li>Premium opens every case, vignette, sheet and question, for the monthly or yearly price shown before you buy.</li>
    <li>The App Store or Google Play charges you, and renews the subscription automatically. To stop it, cancel in your store account at least 24 hours before the period ends. Premium lasts until the end of that period.</li>
    <li>Ask the store for a refund. Deleting the app or your account cancels nothing.</li>
    <li>A subscription serves one Ausculta account at a time. <strong>Restore</strong> moves it to the account that is signed in.</li>
    <li>When Premium ends, its content locks. Your scores and notes stay readable.</li>
  </ul>
  <h2>Changes</h2>
  <p>The library changes as items are added, corrected or withdrawn, and the service may be interrupted. These terms do not limit your legal rights as a consumer.</p>
{% endblock %}
