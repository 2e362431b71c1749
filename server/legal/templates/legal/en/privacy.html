{% extends "legal/base.html" %}

{% block content %}
  <p>Ausculta stores what it needs to keep your progress. It shows no advertising and sells no data.</p>
  <h2>What your account holds</h2>
  <ul>
    <li><strong>Profile.</strong> Your e-mail address, your name if you give one, your level, your language, your choice about crash reports and the date you signed up.</li>
    <li><strong>Sign-in.</strong> A hash of your password, and of one token for each signed-in phone.</li>
    <li><strong>Your work.</strong> Case attempts with the questions you typed, Flash and MCQ answers with their times, scores, bookmarks and notes.</li>
    <li><strong>Subscription.</strong> The plan, its status and the store’s receipt, which can include the price and the store’s country. We never see your payment details.</li>
  </ul>
  <p>We use this to provide the service, and keep it until you delete it or your account. Your phone keeps a copy for offline use.</p>
  <h2>What our editors see</h2>
  <p>To improve the library, editors see the questions that a simulated patient did not understand, and how often each MCQ is answered correctly. Neither shows who typed or answered. Never enter details of a real patient.</p>
  <h2>Crash reports</h2>
  <p>After a crash, the app sends Firebase Crashlytics (Google) the type of error, its position in the code, the phone’s model and system version, and an installation identifier. Crashlytics also counts launches, to measure how often they end in a crash. Reports are not linked to your account. Turn them off in Settings with <strong>Send crash reports</strong>.</p>
  <h2>Security data</h2>
  <p>Sign-in codes expire after 15 minutes. To limit abuse, we count sign-in requests for 15 minutes under a hash of the e-mail address and of the IP address. Server logs can hold your IP address.</p>
  <h2>Who else handles your data</h2>
  <p>Our hosting provider stores it, and our mail provider delivers your codes. Apple or Google takes your payment.</p>
  <h2>Your rights</h2>
  <p>You can change your profile, and delete an attempt, a note or your whole account, in the app. To get a copy of your data, correct it or object to its use, write to us. You can also complain to your data protection authority.</p>
{% endblock %}
