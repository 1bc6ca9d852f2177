_version: 2
accounts.verification_subject:
  en: Confirm your e-mail address for Ohmward
  de: Bestätige deine E-Mail-Adresse für Ohmward
  fr: Confirmez votre adresse e-mail pour Ohmward
  it: Conferma il tuo indirizzo e-mail per Ohmward
  es: Confirma tu correo electrónico para Ohmward
  nl: Bevestig je e-mailadres voor Ohmward
accounts.password_reset_subject:
  en: Reset your Ohmward password
  de: Setze dein Ohmward-Passwort zurück
  fr: Réinitialisez votre mot de passe Ohmward
  it: Reimposta la tua password di Ohmward
  es: Restablece tu contraseña de Ohmward
  nl: Stel je Ohmward-wachtwoord opnieuw in
accounts.deletion_subject:
  en: Confirm the deletion of your Ohmward account
  de: Bestätige die Löschung deines Ohmward-Kontos
  fr: Confirmez la suppression de votre compte Ohmward
  it: Conferma l’eliminazione del tuo account Ohmward
  es: Confirma la eliminación de tu cuenta de Ohmward
  nl: Bevestig het verwijderen van je Ohmward-account
accounts.code_body:
  en: "Your code is %{code}\n\nIt is valid for %{minutes} minutes. Never share it. If you did not ask for it, ignore this mail."
  de: "Dein Code lautet %{code}\n\nEr gilt %{minutes} Minuten. Gib ihn nie weiter. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail."
  fr: "Votre code est %{code}\n\nIl est valable %{minutes} minutes. Ne le communiquez jamais. Si vous ne l’avez pas demandé, ignorez cet e-mail."
  it: "Il tuo codice è %{code}\n\nÈ valido per %{minutes} minuti. Non condividerlo mai. Se non l’hai richiesto, ignora questa e-mail."
  es: "Tu código es %{code}\n\nEs válido durante %{minutes} minutos. No lo compartas nunca. Si no lo has solicitado, ignora este correo."
  nl: "Je code is %{code}\n\nHij is %{minutes} minuten geldig. Deel hem nooit. Heb je hem niet aangevraagd? Negeer deze e-mail dan."
