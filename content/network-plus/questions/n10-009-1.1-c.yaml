objective: "N10-009/1.1"
questions:
  - id: "net-1.1-71"
    kind: single
    difficulty: 2
    stem:
      en: "A packet is captured on both sides of a router that does no NAT. Its source and destination addresses at one OSI layer differ between the captures. Which layer is it?"
      fr: "Un paquet est capturé des deux côtés d'un routeur qui ne fait pas de NAT. Ses adresses source et destination diffèrent entre les captures pour une couche OSI. Laquelle ?"
    options:
      - correct: true
        text: { en: "Data link layer", fr: "Couche liaison de données" }
        why: { en: "The router builds a new frame for each link.", fr: "Le routeur construit une nouvelle trame pour chaque liaison." }
      - text: { en: "Network layer", fr: "Couche réseau" }
        why: { en: "Without NAT, IP addresses stay the same end to end.", fr: "Sans NAT, les adresses IP restent identiques de bout en bout." }
      - text: { en: "Transport layer", fr: "Couche transport" }
        why: { en: "Port numbers pass through untouched.", fr: "Les numéros de port passent intacts." }
      - text: { en: "Physical layer", fr: "Couche physique" }
        why: { en: "It carries signals and has no addresses.", fr: "Elle porte des signaux et n'a pas d'adresses." }
    explanation: { en: "MAC addresses have meaning on one link only. A router strips the incoming frame and wraps the packet in a new one, addressed to the next hop.", fr: "Les adresses MAC de la couche liaison (data link layer) ne valent que sur un lien. Le routeur retire la trame reçue et place le paquet dans une nouvelle, adressée au saut suivant." }
    hook: { en: "The parcel keeps its label but changes trucks at every depot.", fr: "Le colis garde son étiquette, mais change de camion à chaque dépôt." }
  - id: "net-1.1-72"
    kind: single
    difficulty: 1
    stem:
      en: "Two systems exchange a file without errors, but one reads EBCDIC text as ASCII and shows gibberish. Which OSI layer is responsible for such translation?"
      fr: "Deux systèmes échangent un fichier sans erreur, mais l'un lit du texte EBCDIC comme de l'ASCII et affiche du charabia. Quelle couche OSI est chargée de cette conversion ?"
    options:
      - text: { en: "Session layer", fr: "Couche session" }
        why: { en: "It opens, maintains and closes dialogs.", fr: "Elle ouvre, maintient et ferme les dialogues." }
      - correct: true
        text: { en: "Presentation layer", fr: "Couche présentation" }
        why: { en: "It deals with how data is encoded.", fr: "Elle s'occupe du codage des données." }
      - text: { en: "Application layer", fr: "Couche application" }
        why: { en: "It offers the transfer service, above the encoding.", fr: "Elle offre le service de transfert, au-dessus du codage." }
      - text: { en: "Transport layer", fr: "Couche transport" }
        why: { en: "It delivers bytes without interpreting them.", fr: "Elle livre les octets sans les interpréter." }
    explanation: { en: "Layer 6 makes data mean the same thing to both ends. The model places character sets, compression and encryption there.", fr: "La couche 6 (presentation layer) donne aux données le même sens aux deux bouts. Le modèle y place les jeux de caractères, la compression et le chiffrement." }
    hook: { en: "Floor six is the interpreter's booth.", fr: "Au sixième étage, la cabine de l'interprète." }
