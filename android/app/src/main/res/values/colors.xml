<resources>
    <color name="accent">#6D29D9</color>
    <color name="bootsplash_background">#140b33</color>
</resources>
