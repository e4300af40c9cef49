objective: "N10-009/1.3"
questions:
  - id: "net-1.3-71"
    kind: single
    difficulty: 2
    stem:
      en: "Servers in a VPC's private subnet have only private IPv4 addresses. They must download patches from the internet without accepting connections from it. Where should their default route point?"
      fr: "Les serveurs du sous-réseau privé d'un VPC n'ont que des adresses IPv4 privées. Ils doivent télécharger des correctifs sur Internet sans en accepter de connexions. Vers quoi leur route par défaut doit-elle pointer ?"
    options:
      - correct: true
        text: { en: "A NAT gateway", fr: "Une passerelle NAT" }
        why: { en: "It lends a public address to outbound connections only.", fr: "Elle prête une adresse publique aux seules connexions sortantes." }
      - text: { en: "An internet gateway", fr: "Une passerelle Internet" }
        why: { en: "Hosts need public addresses to use it directly.", fr: "Il faut une adresse publique pour l'utiliser directement." }
      - text: { en: "A network security group", fr: "Un groupe de sécurité réseau" }
        why: { en: "It filters traffic and is no next hop.", fr: "Il filtre le trafic et n'est pas un saut suivant." }
      - text: { en: "A public load balancer", fr: "Un répartiteur de charge public" }
        why: { en: "Its job is to bring connections in.", fr: "Son rôle est de faire entrer des connexions." }
    explanation: { en: "A NAT gateway translates connections that start inside and lets their replies back. Unsolicited traffic has no translation to follow, so it goes nowhere.", fr: "Une passerelle NAT (NAT gateway) traduit les connexions lancées de l'intérieur et laisse revenir leurs réponses. Le trafic non sollicité n'a aucune traduction à suivre et n'aboutit pas." }
    hook: { en: "Calling from a withheld number: you ring out, nobody rings back.", fr: "Numéro masqué : vous appelez, personne ne peut vous rappeler." }
  - id: "net-1.3-72"
    kind: multi
    difficulty: 2
    stem:
      en: "A team moves its own web application from IaaS virtual machines to a PaaS. Which duties stay with the team? (Choose two.)"
      fr: "Une équipe déplace sa propre application web de machines virtuelles IaaS vers un PaaS. Quelles tâches lui reviennent encore ? (Choisissez deux réponses.)"
    options:
      - correct: true
        text: { en: "Fixing flaws in the application code", fr: "Corriger les failles du code applicatif" }
        why: { en: "The provider runs the code but does not write it.", fr: "Le fournisseur exécute le code sans l'écrire." }
      - correct: true
        text: { en: "Deciding who may access the data", fr: "Décider qui accède aux données" }
        why: { en: "That stays with the customer in every model.", fr: "Cela reste au client dans tous les modèles." }
      - text: { en: "Patching the guest operating system", fr: "Appliquer les correctifs du système invité" }
        why: { en: "This is the duty that the move hands over.", fr: "C'est la tâche que le déplacement transfère." }
      - text: { en: "Installing the language runtime", fr: "Installer l'environnement d'exécution" }
        why: { en: "The platform supplies it.", fr: "La plateforme le fournit." }
      - text: { en: "Updating the hypervisor", fr: "Mettre à jour l'hyperviseur" }
        why: { en: "That was already the provider's under IaaS.", fr: "C'était déjà au fournisseur en IaaS." }
    explanation: { en: "From IaaS to PaaS, the operating system and runtime pass to the provider. The application follows only with SaaS, and responsibility for data never does.", fr: "De l'IaaS au PaaS (platform as a service), le système et l'environnement d'exécution passent au fournisseur. L'application ne suit qu'en SaaS, et la responsabilité des données jamais." }
    hook: { en: "Rent the kitchen: the recipe and guest list are still yours.", fr: "Cuisine louée : la recette et la liste des invités restent à vous." }
