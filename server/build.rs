fn main() {
    // `sqlx::migrate!` embeds the directory, but Cargo does not track files added to it.
    println!("cargo:rerun-if-changed=migrations");
}
