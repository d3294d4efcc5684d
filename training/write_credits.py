"""Lists the training photos whose license asks for attribution, in docs/training-photos.md."""

from collections import defaultdict

from common import ROOT, read_labels

PAGE = ROOT / "docs/training-photos.md"
INTRODUCTION = """# Training photos under Creative Commons

The models were trained on resized and altered copies of these photos. The training labels record each photo's page and
not its author's name, so follow the link for the author. `training/write_credits.py` writes this list.
"""


def deed_of(license_name: str) -> str:
    _, terms, version = license_name.split()
    return f"https://creativecommons.org/licenses/{terms.lower()}/{version}/"


def main() -> None:
    pages: dict[str, set[str]] = defaultdict(set)
    for item in read_labels()["items"]:
        credit = item.get("credit")
        if credit and credit["licence"].startswith("CC BY"):
            pages[credit["licence"]].add(credit["url"])

    sections = [
        f"## [{name}]({deed_of(name)})\n\n" + "".join(f"- <{url}>\n" for url in sorted(urls))
        for name, urls in sorted(pages.items())
    ]
    PAGE.write_text("\n".join([INTRODUCTION, *sections]))


if __name__ == "__main__":
    main()
