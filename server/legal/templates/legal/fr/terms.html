{% extends "legal/base.html" %}

{% block content %}
  <p>Ausculta entraîne les étudiants et les professionnels de santé au raisonnement clinique. L’utiliser vaut acceptation de ces conditions.</p>
  <h2>Pour l’entraînement uniquement</h2>
  <p>Les patients sont fictifs. Ausculta n’est pas un dispositif médical et ne donne aucun avis médical. <strong>Ne l’utilisez jamais pour décider d’une prise en charge réelle.</strong></p>
  <p>La bibliothèque a été rédigée par un modèle d’IA et peut contenir des erreurs. Un contenu sans date de relecture n’a pas été vérifié par un clinicien. Suivez les recommandations en vigueur et prévenez-nous avec <strong>Signaler une erreur</strong>.</p>
  <h2>Votre compte</h2>
  <p>Votre compte est personnel et vos notes vous appartiennent. Ne saisissez rien qui identifie un patient réel. La bibliothèque est réservée à vos révisions : ne la republiez pas et ne la revendez pas. Nous pouvons suspendre un compte qui enfreint ces conditions.</p>
  <h2>Premium</h2>
  <ul>
    <li>Premium ouvre tous les cas, vignettes, fiches et QCM, au tarif mensuel ou annuel affiché avant l’achat.</li>
    <li>L’App Store ou Google Play vous facture et renouvelle l’abonnement automatiquement. Pour y mettre fin, résiliez-le dans votre compte de boutique au moins 24 heures avant l’échéance. Premium reste actif jusqu’à celle-ci.</li>
    <li>Les remboursements se demandent à la boutique. Supprimer l’application ou votre compte ne résilie rien.</li>
    <li>Un abonnement vaut pour un seul compte Ausculta à la fois. <strong>Restaurer</strong> le transfère au compte connecté.</li>
    <li>À la fin de Premium, ses contenus se verrouillent. Vos scores et vos notes restent lisibles.</li>
  </ul>
  <h2>Évolutions</h2>
  <p>La bibliothèque évolue au fil des ajouts, corrections et retraits, et le service peut être interrompu. Ces conditions ne limitent pas vos droits légaux de consommateur.</p>
{% endblock %}
