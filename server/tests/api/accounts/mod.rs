mod login;
mod passwords;
mod providers;
mod verification;
