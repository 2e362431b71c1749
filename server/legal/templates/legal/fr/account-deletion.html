{% extends "legal/base.html" %}

{% block content %}
  <p>Vous pouvez supprimer votre compte Ausculta à tout moment. C’est irréversible.</p>
  <h2>Dans l’application</h2>
  <ol>
    <li>Depuis l’accueil, ouvrez <strong>Réglages</strong>.</li>
    <li>Touchez <strong>Supprimer le compte</strong>.</li>
    <li>Confirmez avec <strong>Supprimer mon compte</strong>.</li>
  </ol>
  <h2>Sans l’application</h2>
  <p>Demandez la suppression à l’adresse ci-dessous, depuis l’adresse e-mail de votre compte.</p>
  <h2>Ce qui est effacé</h2>
  <p>Votre profil, vos tentatives de cas, vos réponses en Flash et aux QCM, vos favoris, vos notes et notre trace de votre abonnement quittent aussitôt notre base de données. Les sauvegardes les conservent jusqu’à leur remplacement. Les rapports de plantage n’ont jamais été liés à votre compte.</p>
  <h2>Votre abonnement continue</h2>
  <p>La boutique vous facture tant que vous ne résiliez pas dans l’<a href="https://apps.apple.com/account/subscriptions">App Store</a> ou dans <a href="https://play.google.com/store/account/subscriptions">Google Play</a>. Si vous revenez avec un nouveau compte, <strong>Restaurer</strong> vous rend un abonnement encore actif.</p>
{% endblock %}
