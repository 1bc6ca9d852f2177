//! The rule that connections to other systems are encrypted.

use url::Url;

/// Returns whether traffic to `host` stays on this machine, where it needs no TLS.
pub fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<std::net::IpAddr>();
    host == "localhost" || address.is_ok_and(|address| address.is_loopback())
}

/// Parses the address of an HTTP service: HTTPS, or HTTP on loopback.
pub fn parse_secure_url(text: &str) -> Result<Url, String> {
    let url = Url::parse(text).map_err(|error| format!("{text} is not a URL: {error}"))?;
    match url.scheme() {
        "https" => Ok(url),
        "http" if url.host_str().is_some_and(is_loopback_host) => Ok(url),
        _ => Err(format!(
            "{text} must use https, or http on a loopback address"
        )),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_http_on_loopback() {
        assert!(parse_secure_url("http://127.0.0.1:8080/ocpi").is_ok());
    }

    #[test]
    fn rejects_http_to_another_host() {
        assert!(parse_secure_url("http://localhost.example.com/ocpi").is_err());
    }
}
