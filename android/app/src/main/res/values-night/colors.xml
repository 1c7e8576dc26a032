<resources>
    <color name="accent">#B794F6</color>
</resources>
