/// The tags of one OpenStreetMap element.
pub(super) struct Tags<'a>(Vec<(&'a str, &'a str)>);

/// Key suffix of each direction of a way.
const DIRECTION_SUFFIXES: [&str; 2] = [":forward", ":backward"];

impl<'a> Tags<'a> {
    pub fn get(&self, key: &str) -> Option<&'a str> {
        self.get_with_suffix(key, "")
    }

    /// Value of the first of `keys` that is present.
    pub fn get_first(&self, keys: &[&str]) -> Option<&'a str> {
        keys.iter().find_map(|key| self.get(key))
    }

    /// Value of `key:forward` (`direction` 0) or `key:backward` (1).
    pub fn get_for_direction(&self, key: &str, direction: usize) -> Option<&'a str> {
        self.get_with_suffix(key, DIRECTION_SUFFIXES[direction])
    }

    pub fn has(&self, key: &str, value: &str) -> bool {
        self.get(key) == Some(value)
    }

    fn get_with_suffix(&self, key: &str, suffix: &str) -> Option<&'a str> {
        self.0
            .iter()
            .find(|(tag_key, _)| {
                tag_key.len() == key.len() + suffix.len()
                    && tag_key.strip_prefix(key) == Some(suffix)
            })
            .map(|&(_, value)| value)
    }
}

impl<'a> FromIterator<(&'a str, &'a str)> for Tags<'a> {
    fn from_iter<I: IntoIterator<Item = (&'a str, &'a str)>>(tags: I) -> Self {
        Self(tags.into_iter().collect())
    }
}

/// The items of a semicolon-separated tag value.
pub(super) fn split_values(value: &str) -> impl Iterator<Item = &str> {
    value
        .split(';')
        .map(str::trim)
        .filter(|item| !item.is_empty())
}

/// A semicolon-separated tag value as text for drivers.
pub(super) fn format_values(value: &str) -> Box<str> {
    split_values(value).collect::<Vec<_>>().join(", ").into()
}
