//! Streams the elements of a JSON array that is bare or in the `data` field of an OCPI envelope.

use std::fmt;
use std::io::{BufReader, Read};

use anyhow::anyhow;
use serde::Deserializer;
use serde::de::{DeserializeSeed, Error, IgnoredAny, MapAccess, SeqAccess, Visitor};
use serde_json::value::RawValue;

/// Calls `read_element` with the number (from 1) and text of each element. Returns their count.
pub fn read_array(
    input: impl Read,
    mut read_element: impl FnMut(u64, &str),
) -> anyhow::Result<u64> {
    let mut deserializer =
        serde_json::Deserializer::from_reader(BufReader::with_capacity(1 << 16, input));
    ArrayVisitor(&mut read_element)
        .deserialize(&mut deserializer)
        .and_then(|count| deserializer.end().map(|()| count))
        .map_err(|error| {
            let problem = if error.is_eof() {
                "truncated"
            } else {
                "not an uncompressed OCPI JSON file"
            };
            anyhow!("the file is {problem}: {error}")
        })
}

struct ArrayVisitor<'a>(&'a mut dyn FnMut(u64, &str));

impl<'de> DeserializeSeed<'de> for ArrayVisitor<'_> {
    type Value = u64;

    fn deserialize<D: Deserializer<'de>>(self, deserializer: D) -> Result<u64, D::Error> {
        deserializer.deserialize_any(self)
    }
}

impl<'de> Visitor<'de> for ArrayVisitor<'_> {
    type Value = u64;

    fn expecting(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str("an array, or an object with the array in `data`")
    }

    fn visit_seq<A: SeqAccess<'de>>(self, mut elements: A) -> Result<u64, A::Error> {
        let mut count = 0;
        while let Some(element) = elements.next_element::<Box<RawValue>>()? {
            count += 1;
            (self.0)(count, element.get());
        }
        Ok(count)
    }

    fn visit_map<A: MapAccess<'de>>(self, mut fields: A) -> Result<u64, A::Error> {
        let mut count = None;
        while let Some(name) = fields.next_key::<String>()? {
            if name == "data" {
                count = Some(fields.next_value_seed(ArrayVisitor(&mut *self.0))?);
            } else {
                fields.next_value::<IgnoredAny>()?;
            }
        }
        count.ok_or_else(|| A::Error::missing_field("data"))
    }
}
