fn main() {
    // Macros embed these directories, but Cargo does not track them.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
}
