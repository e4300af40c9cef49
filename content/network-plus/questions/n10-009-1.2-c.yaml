objective: "N10-009/1.2"
questions:
  - id: "net-1.2-71"
    kind: single
    difficulty: 2
    stem:
      en: "A sensor on a mirrored switch port raises alerts for exploits, but the packets still reach the server. They must be dropped before they arrive. What is needed?"
      fr: "Une sonde sur un port miroir signale des exploits, mais les paquets atteignent quand même le serveur. Ils doivent être rejetés avant d'arriver. Que faut-il ?"
    options:
      - correct: true
        text: { en: "An IPS placed inline", fr: "Un IPS placé en coupure" }
        why: { en: "Only a device in the path can withhold a packet.", fr: "Seul un équipement sur le chemin peut retenir un paquet." }
      - text: { en: "An IPS on the mirrored port", fr: "Un IPS sur le port miroir" }
        why: { en: "It would drop only copies.", fr: "Il ne rejetterait que des copies." }
      - text: { en: "An IDS on a network tap", fr: "Un IDS sur un TAP réseau" }
        why: { en: "A tap improves visibility and blocks nothing.", fr: "Un TAP améliore la visibilité sans rien bloquer." }
      - text: { en: "An IDS with newer signatures", fr: "Un IDS aux signatures plus récentes" }
        why: { en: "Detection already works.", fr: "La détection fonctionne déjà." }
    explanation: { en: "IDS and IPS can use the same detection; placement sets them apart. Prevention requires traffic to pass through the device.", fr: "IDS et IPS peuvent détecter de la même façon ; c'est leur position qui les distingue. Pour prévenir, le trafic doit traverser l'équipement (inline)." }
    hook: { en: "A camera films the thief; a turnstile stops him.", fr: "La caméra filme le fraudeur, le portillon l'arrête." }
  - id: "net-1.2-72"
    kind: single
    difficulty: 2
    stem:
      en: "A database cluster needs shared storage that its servers see as raw disks and format themselves. Which solution is designed for that?"
      fr: "Un cluster de bases de données a besoin d'un stockage partagé que ses serveurs voient comme des disques bruts et formatent eux-mêmes. Quelle solution est conçue pour cela ?"
    options:
      - correct: true
        text: { en: "A SAN presenting iSCSI volumes", fr: "Un SAN présentant des volumes iSCSI" }
        why: { en: "It gives block access.", fr: "Il fournit un accès en mode bloc." }
      - text: { en: "A NAS exporting NFS shares", fr: "Un NAS exportant des partages NFS" }
        why: { en: "The appliance owns the file system.", fr: "Le système de fichiers appartient au boîtier." }
      - text: { en: "A NAS with shared SMB folders", fr: "Un NAS à dossiers SMB" }
        why: { en: "SMB also serves files, not blocks.", fr: "SMB sert lui aussi des fichiers, pas des blocs." }
      - text: { en: "An object storage bucket", fr: "Un compartiment de stockage objet" }
        why: { en: "Objects are reached through an API and cannot be formatted.", fr: "Les objets passent par une API et ne se formatent pas." }
    explanation: { en: "A storage area network carries disk commands, so each host lays its own file system on a volume. Network-attached storage shares files from a file system that it manages.", fr: "Un réseau de stockage (storage area network) transporte des commandes disque : l'hôte pose son propre système de fichiers sur le volume. Un NAS partage les fichiers d'un système qu'il gère lui-même." }
    hook: { en: "SAN sells bare land; NAS rents furnished rooms.", fr: "Le SAN vend un terrain nu, le NAS loue un meublé." }
  - id: "net-1.2-73"
    kind: single
    difficulty: 2
    stem:
      en: "A site hosted in Paris has idle servers and spare bandwidth, yet its images load slowly for visitors in Sydney. What helps most?"
      fr: "Un site hébergé à Paris a des serveurs peu chargés et de la bande passante libre, mais ses images s'affichent lentement pour les visiteurs de Sydney. Qu'est-ce qui aide le plus ?"
    options:
      - correct: true
        text: { en: "Serving the images through a CDN", fr: "Servir les images par un CDN" }
        why: { en: "Copies near the visitors shorten every round trip.", fr: "Des copies proches des visiteurs raccourcissent chaque aller-retour." }
      - text: { en: "Adding a load balancer in Paris", fr: "Ajouter un répartiteur de charge à Paris" }
        why: { en: "Load is not the problem.", fr: "La charge n'est pas en cause." }
      - text: { en: "Marking the images with a QoS priority", fr: "Marquer les images d'une priorité QoS" }
        why: { en: "Internet providers generally ignore such marks.", fr: "Les opérateurs Internet ignorent en général ces marques." }
      - text: { en: "Raising the packets' TTL", fr: "Augmenter le TTL des paquets" }
        why: { en: "The TTL limits hops, not speed.", fr: "Le TTL limite les sauts, pas la vitesse." }
    explanation: { en: "Distance imposes latency that no server upgrade removes. A content delivery network caches static content at edge sites close to users.", fr: "La distance impose une latence qu'aucun serveur plus puissant ne supprime. Un réseau de diffusion de contenu (content delivery network) met le contenu statique en cache près des utilisateurs." }
    hook: { en: "Don't speed up the ship; stock the corner store.", fr: "Inutile d'accélérer le cargo : remplissez l'épicerie du coin." }
