objective: "N10-009/2.2"
questions:
  - id: "net-2.2-51"
    kind: single
    difficulty: 3
    stem:
      en: "Four switches run spanning tree with the settings below, all in the same VLAN. Which one becomes the root bridge?"
      fr: "Quatre commutateurs exécutent le spanning tree avec les réglages ci-dessous, dans le même VLAN. Lequel devient le pont racine ?"
    exhibit: |
      Name  Priority  MAC address
      SW1   32768     0011.2200.0001
      SW2   8192      00aa.bb00.0030
      SW3   8192      00aa.bb00.0020
      SW4   61440     00ff.ee00.0040
    options:
      - text: "SW1"
        why: { en: "It has the lowest MAC address, but priority is compared first.", fr: "Il a la plus petite adresse MAC, mais la priorité est comparée d'abord." }
      - text: "SW2"
        why: { en: "It ties on priority and loses on its higher MAC address.", fr: "À égalité de priorité, il perd à cause de son adresse MAC plus élevée." }
      - correct: true
        text: "SW3"
        why: { en: "It has the lowest priority value, and the lower MAC address of the two that tie.", fr: "Il a la plus petite valeur de priorité et, des deux ex æquo, la plus petite adresse MAC." }
      - text: "SW4"
        why: { en: "A high priority value makes a switch the least likely root.", fr: "Une valeur de priorité élevée fait d'un commutateur le dernier candidat." }
    explanation:
      en: "The root bridge is the switch with the lowest bridge ID. That ID is the priority followed by the MAC address, so the address matters only between equal priorities."
      fr: "Le pont racine (root bridge) est le commutateur dont l'identifiant de pont est le plus bas. Cet identifiant est la priorité suivie de l'adresse MAC, qui ne compte donc qu'à priorité égale."
    hook: { en: "Spanning tree is golf: low score wins, and the MAC is the playoff.", fr: "La racine est toujours ce qu'il y a de plus bas dans l'arbre." }
  - id: "net-2.2-52"
    kind: single
    difficulty: 3
    stem:
      en: "Four 1 Gbps links are bundled with LACP between two switches. A backup that uses one TCP connection across the bundle never exceeds about 940 Mbps, although all members are up. Why?"
      fr: "Quatre liaisons à 1 Gbit/s sont agrégées par LACP entre deux commutateurs. Une sauvegarde sur une seule connexion TCP ne dépasse jamais 940 Mbit/s environ, bien que tous les membres soient actifs. Pourquoi ?"
    options:
      - correct: true
        text: { en: "The hashing method sends each flow down a single member", fr: "Le hachage envoie chaque flux sur un seul membre de l'agrégat" }
        why: { en: "One flow always yields the same hash, hence the same link.", fr: "Un même flux donne toujours la même empreinte, donc la même liaison." }
      - text: { en: "Spanning tree blocks three links of the bundle", fr: "Le spanning tree bloque trois des quatre liaisons" }
        why: { en: "Spanning tree sees a working bundle as one logical port.", fr: "Le spanning tree voit un agrégat fonctionnel comme un seul port logique." }
      - text: { en: "One of the switches runs LACP in passive mode", fr: "L'un des commutateurs exécute LACP en mode passif" }
        why: { en: "Passive mode changes who starts negotiating, not how traffic is shared.", fr: "Le mode passif change qui lance la négociation, pas la répartition du trafic." }
      - text: { en: "Jumbo frames are turned off on the members", fr: "Les trames jumbo sont désactivées sur les membres" }
        why: { en: "Larger frames trim overhead by a few percent but leave the flow on one link.", fr: "De plus grandes trames gagnent quelques pour cent, mais le flux reste sur une liaison." }
    explanation:
      en: "Link aggregation balances flows, not frames, so that frames stay in order. Many flows together can fill the bundle, but one flow is capped at the speed of one member."
      fr: "L'agrégation de liens (link aggregation) répartit des flux et non des trames, pour en préserver l'ordre. De nombreux flux peuvent remplir l'agrégat, mais un flux seul plafonne au débit d'un membre."
    hook: { en: "Four lanes carry more cars; your car goes no faster.", fr: "Quatre caisses ouvertes, mais votre chariot n'en passe qu'une." }
  - id: "net-2.2-53"
    kind: single
    difficulty: 2
    stem:
      en: "One end of an 802.1Q trunk has native VLAN 10 and the other has native VLAN 20. No protocol detects the mismatch. What happens to a broadcast sent in VLAN 10 from the first switch?"
      fr: "Une extrémité d'un trunk 802.1Q a le VLAN natif 10 et l'autre le VLAN natif 20. Aucun protocole ne détecte l'écart. Que devient une diffusion émise dans le VLAN 10 depuis le premier commutateur ?"
    options:
      - text: { en: "The second switch floods it in VLAN 10", fr: "Le second commutateur la diffuse dans le VLAN 10" }
        why: { en: "The frame carries no tag, so nothing says that it came from VLAN 10.", fr: "La trame ne porte pas d'étiquette : rien n'indique qu'elle vient du VLAN 10." }
      - correct: true
        text: { en: "The second switch floods it in VLAN 20", fr: "Le second commutateur la diffuse dans le VLAN 20" }
        why: { en: "An untagged frame joins the receiver's own native VLAN.", fr: "Une trame sans étiquette rejoint le VLAN natif du récepteur." }
      - text: { en: "The second switch drops it as malformed", fr: "Le second commutateur la rejette comme mal formée" }
        why: { en: "Untagged frames are valid on a trunk that has a native VLAN.", fr: "Les trames sans étiquette sont valides sur un trunk doté d'un VLAN natif." }
      - text: { en: "The first switch tags it twice", fr: "Le premier commutateur l'étiquette deux fois" }
        why: { en: "Native VLAN frames get no tag at all; double tagging is an attacker's trick.", fr: "Les trames du VLAN natif ne reçoivent aucune étiquette ; le double étiquetage est une technique d'attaque." }
    explanation:
      en: "Frames of the native VLAN cross a trunk untagged. Each end assigns untagged frames to its own native VLAN, so a mismatch joins two VLANs that should be apart."
      fr: "Les trames du VLAN natif (native VLAN) traversent le trunk sans étiquette. Chaque extrémité les range dans son propre VLAN natif, si bien qu'un écart relie deux VLAN censés être séparés."
    hook: { en: "A suitcase with no tag lands on whichever carousel the arrival airport picks.", fr: "Valise sans étiquette : c'est l'aéroport d'arrivée qui choisit le tapis." }
  - id: "net-2.2-54"
    kind: single
    difficulty: 3
    stem:
      en: "A server and its iSCSI array are both changed to an MTU of 9000. Ordinary pings between them succeed, but large transfers now stall. They share one VLAN through two switches. What should be done?"
      fr: "Un serveur et sa baie iSCSI passent tous deux à une MTU de 9000. Les pings ordinaires entre eux réussissent, mais les gros transferts se bloquent. Ils partagent un VLAN à travers deux commutateurs. Que faut-il faire ?"
    options:
      - correct: true
        text: { en: "Allow jumbo frames along the path", fr: "Autoriser les trames jumbo de bout en bout" }
        why: { en: "A switch port with the default MTU discards the oversized frames.", fr: "Un port de commutateur à la MTU par défaut rejette les trames trop grandes." }
      - text: { en: "Turn on fragmentation on both switches", fr: "Activer la fragmentation sur les deux commutateurs" }
        why: { en: "Fragmentation happens at Layer 3; switching never splits a frame.", fr: "La fragmentation relève de la couche 3 ; la commutation ne découpe jamais une trame." }
      - text: { en: "Force full duplex on the server and array", fr: "Forcer le full duplex sur le serveur et la baie" }
        why: { en: "Changing the MTU does not alter duplex negotiation.", fr: "Changer la MTU ne modifie pas la négociation du duplex." }
      - text: { en: "Give the iSCSI traffic a higher QoS priority", fr: "Donner au trafic iSCSI une priorité QoS supérieure" }
        why: { en: "Priority helps in a full queue, but these frames are refused for their size.", fr: "La priorité aide dans une file pleine, mais ces trames sont refusées pour leur taille." }
    explanation:
      en: "Jumbo frames work only if every port on the path accepts them. Small packets such as pings still pass, which hides the fault until a full-size frame is sent."
      fr: "Les trames jumbo (jumbo frames) ne fonctionnent que si chaque port du chemin les accepte. Les petits paquets comme les pings passent encore, ce qui masque la panne jusqu'à l'envoi d'une trame pleine."
    hook: { en: "One low bridge stops the truck while every bicycle sails through.", fr: "Un seul pont trop bas arrête le camion, et les vélos passent toujours." }
  - id: "net-2.2-55"
    kind: single
    difficulty: 2
    stem:
      en: "Each desk has one network jack. An IP phone plugs into it, and a PC plugs into the phone. The two must land in different subnets with no setup on the PC. How should the switch port be configured?"
      fr: "Chaque bureau a une seule prise réseau. Un téléphone IP s'y branche, et un PC se branche sur le téléphone. Ils doivent se trouver dans des sous-réseaux différents, sans réglage sur le PC. Comment configurer le port du commutateur ?"
    options:
      - text: { en: "As a trunk that tags both of the VLANs", fr: "En trunk qui étiquette les deux VLAN" }
        why: { en: "An unconfigured PC sends and expects untagged frames.", fr: "Un PC non configuré émet et attend des trames sans étiquette." }
      - correct: true
        text: { en: "As an access port with an added voice VLAN", fr: "En port d'accès complété par un VLAN voix" }
        why: { en: "The phone tags its own frames while the PC's stay untagged.", fr: "Le téléphone étiquette ses trames, et celles du PC restent sans étiquette." }
      - text: { en: "As an access port allowing two MAC addresses", fr: "En port d'accès autorisant deux adresses MAC" }
        why: { en: "Both devices would connect, but in the same VLAN.", fr: "Les deux appareils se connecteraient, mais dans le même VLAN." }
      - text: { en: "As a member of an LACP group", fr: "En membre d'un groupe LACP" }
        why: { en: "Aggregation joins several links; it does not divide one.", fr: "L'agrégation réunit plusieurs liaisons ; elle n'en divise pas une." }
    explanation:
      en: "A voice VLAN lets one port carry tagged phone traffic beside untagged data. The switch announces the VLAN number to the phone through LLDP-MED or CDP."
      fr: "Un VLAN voix (voice VLAN) permet à un port de porter le trafic étiqueté du téléphone à côté des données sans étiquette. Le commutateur annonce son numéro au téléphone par LLDP-MED ou CDP."
    hook: { en: "Same door: the phone shows a badge, the PC just walks in.", fr: "Même porte : le téléphone montre son badge, le PC entre les mains dans les poches." }
