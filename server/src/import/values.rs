//! Field values as registers and feeds really write them.

use encoding_rs::mem::{encode_latin1_lossy, is_str_latin1};
use itertools::Itertools;

use crate::stations::{ConnectorType, CurrentType};

const PLACEHOLDERS: [&str; 6] = ["", "-", "n/a", "na", "nan", "null"];
const MAX_TEXT_CHARS: usize = 200;
const MAX_AC_POWER_KW: f64 = 44.0;
const MAX_DOMESTIC_POWER_KW: f64 = 3.7;

/// Returns `text` on one line without control characters, or `None` if nothing is left.
pub fn clean_text(text: &str) -> Option<String> {
    let repaired = repair_double_encoding(text);
    let mut line = repaired
        .as_deref()
        .unwrap_or(text)
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .join(" ");
    if let Some((end, _)) = line.char_indices().nth(MAX_TEXT_CHARS) {
        line.truncate(end);
    }
    // OCPI puts `#NA` into a required field that has no value.
    (!line.is_empty() && line != "#NA").then_some(line)
}

/// Some publishers encode single fields as UTF-8 twice, as in `RÃ©publique`.
fn repair_double_encoding(text: &str) -> Option<String> {
    if text.is_ascii() || !is_str_latin1(text) {
        return None;
    }
    String::from_utf8(encode_latin1_lossy(text).into_owned()).ok()
}

/// Parses a finite number with a decimal point or comma. `field` names it in the error.
pub fn parse_number(field: &str, text: &str) -> Result<f64, String> {
    match text
        .trim()
        .replace(',', ".")
        .replace('−', "-")
        .parse::<f64>()
    {
        Ok(number) if number.is_finite() => Ok(number),
        _ => Err(format!("{field} is not a number: {text:?}")),
    }
}

/// Parses a power column. An empty cell or a placeholder is unknown.
pub fn parse_power_kw(field: &str, text: &str) -> Result<Option<f64>, String> {
    let number = text.trim().trim_end_matches(['k', 'K', 'w', 'W']);
    if PLACEHOLDERS
        .iter()
        .any(|placeholder| number.eq_ignore_ascii_case(placeholder))
    {
        Ok(None)
    } else {
        parse_number(field, number).map(Some)
    }
}

/// Returns a plausible power in tenths of a kW, or `None`. A value too high for kW is in watts.
pub fn normalize_power_kw(power_kw: f64, current_type: Option<CurrentType>) -> Option<f64> {
    let max_power_kw = if current_type == Some(CurrentType::Dc) {
        1500.0
    } else {
        1000.0
    };
    let power_kw = if power_kw > max_power_kw {
        power_kw / 1000.0
    } else {
        power_kw
    };
    // Three phases at 16 and 32 A give 11.04 and 22.08 kW, which are sold as 11 and 22.
    let is_nominal = power_kw < MAX_AC_POWER_KW && power_kw.fract() < power_kw * 0.01;
    let rounded = if is_nominal {
        power_kw.floor()
    } else {
        (power_kw * 10.0).round() / 10.0
    };
    (rounded >= 1.0 && rounded <= max_power_kw).then_some(rounded)
}

/// Returns the power of one plug in a register. Registers often state the power of the whole point,
/// which for a point with `has_other_plugs` may be that of its DC plug.
pub fn get_plug_power_kw(
    stated_power_kw: Option<f64>,
    connector_type: Option<ConnectorType>,
    current_type: Option<CurrentType>,
    has_other_plugs: bool,
) -> Option<f64> {
    let power_kw = normalize_power_kw(stated_power_kw?, current_type)?;
    if connector_type == Some(ConnectorType::Schuko) {
        return Some(power_kw.min(MAX_DOMESTIC_POWER_KW));
    }
    let is_dc_plug_power =
        has_other_plugs && current_type != Some(CurrentType::Dc) && power_kw > MAX_AC_POWER_KW;
    (!is_dc_plug_power).then_some(power_kw)
}

/// An empty cell is false.
pub fn parse_boolean(field: &str, text: &str) -> Result<bool, String> {
    match text.trim().to_lowercase().as_str() {
        "true" | "t" | "1" | "1.0" | "yes" | "y" | "vrai" | "oui" | "wahr" | "ja" | "x" => Ok(true),
        "false" | "f" | "0" | "0.0" | "no" | "n" | "faux" | "non" | "falsch" | "nein" | "" => {
            Ok(false)
        }
        _ => Err(format!("{field} is not a boolean: {text:?}")),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn repairs_text_that_was_encoded_twice() {
        assert_eq!(
            clean_text("Rue de la RÃ©publique").unwrap(),
            "Rue de la République"
        );
    }

    #[test]
    fn keeps_correctly_encoded_accents() {
        assert_eq!(clean_text("Île à Besançon").unwrap(), "Île à Besançon");
    }

    #[test]
    fn replaces_line_breaks_and_control_characters() {
        assert_eq!(clean_text(" Car\r\n park\0B ").unwrap(), "Car park B");
    }

    #[test]
    fn rounds_power_to_its_nominal_value() {
        let powers =
            [3.68, 7.36, 11.04, 22.08, 62.5].map(|power_kw| normalize_power_kw(power_kw, None));

        assert_eq!(powers, [3.7, 7.4, 11.0, 22.0, 62.5].map(Some));
    }

    #[test]
    fn zero_and_negative_power_are_unknown() {
        assert_eq!(
            [0.0, -22.0].map(|power_kw| normalize_power_kw(power_kw, None)),
            [None, None]
        );
    }
}
