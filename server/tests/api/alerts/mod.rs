mod radius;
mod scenario;
mod settings;
mod watches;
