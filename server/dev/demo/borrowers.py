"""Invented clients of the demo institution."""

from datetime import date, timedelta

from dev.demo.context import DemoContext
from mizania.clients.schemas import ClientInput

# 40 characters, to show how the layouts hold.
LONG_NAME = "Margaret Wanjiru Nyambura Kariuki-Otieno"

_NAMES = """
    Grace Achieng Odhiambo, Peter Kamau Njoroge, Fatuma Bakari Omar, Joseph Kiprotich Rono,
    Mary Wambui Mwangi, David Mutua Musyoka, Joyce Chepkemoi Koech, Samuel Otieno Ouma,
    Esther Nafula Wekesa, John Maina Githinji, Mercy Kerubo Nyamweya, Brian Wafula Barasa,
    Lucy Njeri Ndung'u, Ali Juma Mwinyi, Beatrice Atieno Okoth, Daniel Kipchumba Bett,
    Rose Mwende Kilonzo, James Muriithi Njiru, Halima Abdi Noor, Kevin Omondi Owino,
    Jane Wairimu Kimani, Stephen Mogaka Ondieki, Caroline Jepkorir Tanui, Francis Karisa Katana,
    Naomi Nduku Mutiso, George Onyango Oloo, Purity Kagwiria Mugambi, Dennis Simiyu Wanyonyi,
    Agnes Moraa Omwenga, Patrick Gitau Ng'ang'a, Zainab Said Bakari, Moses Lekishon Saitoti,
    Eunice Akinyi Ochieng, Anthony Kioko Mwanzia, Lydia Cherono Langat, Simon Waweru Macharia,
    Josephine Kadzo Charo, Collins Kibet Cheruiyot, Tabitha Muthoni Gachoka, Victor Okello Were,
    Sarah Naliaka Makokha, Ibrahim Yusuf Aden, Catherine Wangari Thuo, Eric Mwenda Kirimi,
    Pauline Adhiambo Opiyo, Charles Nyaga Ireri, Gladys Kemunto Bosire, Felix Mwakio Mwadime,
    Irene Syombua Nzioka, Paul Kariuki Wachira, Doris Nasieku Sankale, Edwin Shikuku Amunga,
    Ruth Nyokabi Mbugua, Hamisi Salim Kombo, Millicent Awuor Ogutu, Geoffrey Kiplagat Sang,
    Ann Wanjiku Kinyua, Isaac Ekai Lokuruka, Winnie Kanini Muli
"""
CLIENT_NAMES = [LONG_NAME, *(name.strip() for name in _NAMES.split(","))]

# Occupations, each with the reason for which such a client borrows.
PURPOSES_BY_OCCUPATION = {
    "Cereals wholesaler": "Maize and beans stock",
    "Greengrocer": "Stock for the stall",
    "Boda boda rider": "Motorcycle repair and insurance",
    "Tailor": "Sewing machine and fabric",
    "Dairy farmer": "Dairy feed and a heifer",
    "Shopkeeper": "Shop restock",
    "Salon owner": "Dryers and salon products",
    "Teacher": "School fees",
    "Fishmonger": "Deep freezer",
    "Carpenter": "Timber and tools",
    "Poultry farmer": "Chicks and feed",
    "Second-hand clothes trader": "Bales of clothes",
}
_ADDRESSES = ["Market Road", "Station Road", "Kenyatta Street", "Moi Avenue", "Hospital Road"]
_RELATIONS = ["spouse", "sibling", "parent", "cousin"]


def build_client_input(demo: DemoContext, index: int) -> ClientInput:
    random = demo.random
    full_name = CLIENT_NAMES[index]
    # Half of the clients are in the officer's branch.
    branch = demo.branches[[0, 1, 0, 2][index % 4]]
    occupations = list(PURPOSES_BY_OCCUPATION)
    relative_name = f"{random.choice(CLIENT_NAMES).split()[0]} {full_name.split()[-1]}"
    return ClientInput(
        branch_id=branch.id,
        full_name=full_name,
        national_id=str(21_000_000 + index * 271_003 + random.randrange(200_000)),
        phone=f"+2547{random.choice('0129')}{random.randrange(10**5):05d}{index:02d}",
        dob=date(1968, 1, 1) + timedelta(days=random.randrange(32 * 365)),
        address=f"{random.choice(_ADDRESSES)}, {branch.name}",
        occupation=occupations[index * 5 % len(occupations)],
        next_of_kin=f"{relative_name} ({random.choice(_RELATIONS)})",
    )
