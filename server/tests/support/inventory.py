from uuid import uuid4


class Stockroom:
    """One inventory item, a warehouse and a truck, with the calls that move the item."""

    def __init__(self, api, **item_fields):
        self.api = api
        item = {"name": "C9 bulbs", "sku": "C9-WW", "unit": "each"} | item_fields
        self.item_id = api.post("/inventory/items", item)["id"]
        self.warehouse_id = api.post("/inventory/locations", {"name": "Warehouse"})["id"]
        self.truck_id = api.post("/inventory/locations", {"name": "Truck 1"})["id"]

    def get_item(self):
        return self.api.get(f"/inventory/items/{self.item_id}")

    def get_quantities(self):
        """Return the quantities at the warehouse and on the truck."""
        stock = {entry["locationId"]: entry["qty"] for entry in self.get_item()["stock"]}
        return stock.get(self.warehouse_id, 0), stock.get(self.truck_id, 0)

    def list_movements(self):
        return self.api.list("/inventory/movements", itemId=self.item_id, limit=200)

    def send_movement(self, path, body, api=None, **options):
        body = {"itemId": self.item_id} | body
        return (api or self.api).send("POST", f"/inventory/{path}", body, **options)

    def receive_stock(self, qty, location_id=None):
        body = {"locationId": location_id or self.warehouse_id, "qty": qty}
        return self.send_movement("receipts", body)

    def count_stock(self, qty, location_id=None):
        body = {"locationId": location_id or self.warehouse_id, "qty": qty}
        return self.send_movement("adjustments", body)

    def transfer_stock(self, qty, from_id=None, to_id=None, **options):
        body = {
            "fromLocationId": from_id or self.warehouse_id,
            "toLocationId": to_id or self.truck_id,
            "qty": qty,
        }
        return self.send_movement("transfers", body, **options)

    def log_usage(self, qty, job, api=None, **fields):
        body = {"id": str(uuid4()), "jobId": job["id"], "locationId": self.warehouse_id, "qty": qty}
        return self.send_movement("usages", body | fields, api)
