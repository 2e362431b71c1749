{% extends "legal/base.html" %}

{% block content %}
  <p>Ausculta conserve le nécessaire pour garder votre progression. Aucune publicité, aucune vente de données.</p>
  <h2>Ce que contient votre compte</h2>
  <ul>
    <li><strong>Profil.</strong> Votre adresse e-mail, votre nom si vous le donnez, votre niveau, votre langue, votre choix sur les rapports de plantage et votre date d’inscription.</li>
    <li><strong>Connexion.</strong> Une empreinte de votre mot de passe et d’un jeton par téléphone connecté.</li>
    <li><strong>Votre travail.</strong> Vos tentatives de cas avec les questions saisies, vos réponses horodatées en Flash et aux QCM, vos scores, favoris et notes.</li>
    <li><strong>Abonnement.</strong> La formule, son état et le reçu de la boutique, qui peut mentionner le prix et le pays de celle-ci. Nous ne voyons jamais vos coordonnées bancaires.</li>
  </ul>
  <p>Ces données servent à fournir le service. Nous les gardons jusqu’à leur suppression ou celle de votre compte. Votre téléphone en conserve une copie pour l’usage hors ligne.</p>
  <h2>Ce que voient nos rédacteurs</h2>
  <p>Pour améliorer la bibliothèque, ils voient les questions qu’un patient simulé n’a pas comprises et le taux de réussite de chaque QCM, sans savoir qui a écrit ou répondu. Ne saisissez jamais d’informations sur un patient réel.</p>
  <h2>Rapports de plantage</h2>
  <p>Après un plantage, l’application envoie à Firebase Crashlytics (Google) le type d’erreur, sa position dans le code, le modèle du téléphone, la version du système et un identifiant d’installation. Crashlytics compte aussi les lancements, pour mesurer le taux de plantage. Ces rapports ne sont pas liés à votre compte. Désactivez-les dans Réglages, avec <strong>Envoyer les rapports de plantage</strong>.</p>
  <h2>Données de sécurité</h2>
  <p>Les codes de connexion expirent après 15 minutes. Contre les abus, nous comptons les demandes de connexion pendant 15 minutes, sous une empreinte de l’adresse e-mail et de l’adresse IP. Les journaux du serveur peuvent contenir votre adresse IP.</p>
  <h2>Autres destinataires</h2>
  <p>Notre hébergeur stocke vos données et notre prestataire de messagerie achemine vos codes. Apple ou Google encaisse votre paiement.</p>
  <h2>Vos droits</h2>
  <p>Dans l’application, vous pouvez modifier votre profil et supprimer une tentative, une note ou tout votre compte. Pour obtenir une copie de vos données, les rectifier ou vous opposer à leur traitement, écrivez-nous. Vous pouvez aussi saisir votre autorité de protection des données (la CNIL en France).</p>
{% endblock %}
