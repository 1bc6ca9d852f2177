_version: 2
rfid.keyfob:
  en: keyfob
  de: Schlüsselanhänger
  fr: porte-clés
  it: portachiavi
  es: llavero
  nl: sleutelhanger
rfid.minicard:
  en: minicard
  de: Minikarte
  fr: mini-carte
  it: minicard
  es: minitarjeta
  nl: minikaart
rfid.confirmation_subject:
  en: "Your Ohmward order: %{format}"
  de: "Deine Ohmward-Bestellung: %{format}"
  fr: "Votre commande Ohmward : %{format}"
  it: "Il tuo ordine Ohmward: %{format}"
  es: "Tu pedido de Ohmward: %{format}"
  nl: "Je Ohmward-bestelling: %{format}"
rfid.confirmation_body:
  en: "Thank you for your order. We will send it to:\n\n%{address}\n\nWhen it arrives, activate it in the app under Wallet."
  de: "Danke für deine Bestellung. Wir senden sie an:\n\n%{address}\n\nAktiviere sie nach Erhalt in der App unter Wallet."
  fr: "Merci pour votre commande. Nous l’enverrons à :\n\n%{address}\n\nÀ sa réception, activez-la dans l’application, sous Portefeuille."
  it: "Grazie per il tuo ordine. Lo spediremo a:\n\n%{address}\n\nQuando arriva, attivalo nell’app, in Portafoglio."
  es: "Gracias por tu pedido. Lo enviaremos a:\n\n%{address}\n\nCuando llegue, actívalo en la app, en Cartera."
  nl: "Bedankt voor je bestelling. We sturen deze naar:\n\n%{address}\n\nActiveer hem na ontvangst in de app, onder Wallet."
